<resources>
    <string name="app_name">Peekaberry</string>
</resources>
