<resources>
  <string name="app_name">Kakra</string>
</resources>