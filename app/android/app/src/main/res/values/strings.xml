<resources>
    <string name="app_name">LegalCasePlanner</string>
</resources>
