<resources>
    <string name="app_name">Dosefolio</string>
</resources>
