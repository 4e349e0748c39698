<resources>
    <color name="app_background">#FFF8EC</color>
    <color name="app_accent">#3F6FE0</color>
</resources>
