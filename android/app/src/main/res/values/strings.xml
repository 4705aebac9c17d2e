<resources>
    <string name="app_name">Inksprig</string>
</resources>
