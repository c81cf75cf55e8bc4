<resources>
    <string name="app_name" translatable="false">Gearcast</string>
</resources>
