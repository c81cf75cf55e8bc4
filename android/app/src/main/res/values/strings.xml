<resources>
    <string name="app_name">Gearcast</string>
</resources>
