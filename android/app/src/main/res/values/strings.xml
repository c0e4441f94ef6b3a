<resources>
    <string name="app_name">Rumfa</string>
</resources>
