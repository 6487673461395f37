<resources>
    <string name="app_name" translatable="false">Levare</string>
</resources>
