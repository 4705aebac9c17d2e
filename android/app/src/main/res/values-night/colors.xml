<resources>
    <color name="app_accent">#8FB2FF</color>
    <color name="app_background">#171B23</color>
</resources>
