<resources>
    <color name="app_accent">#2F62D6</color>
    <color name="app_background">#F5F0E3</color>
</resources>
