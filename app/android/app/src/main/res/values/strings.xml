<resources>
    <string name="app_name" translatable="false">Saaf</string>
</resources>
