<resources>
    <string name="app_name">Legal Case Planner</string>
</resources>
