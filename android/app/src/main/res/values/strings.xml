<resources>
    <string name="app_name">Newel</string>
</resources>
