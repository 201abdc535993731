<resources>
    <string name="app_name" translatable="false">Legal Case Planner</string>
</resources>
