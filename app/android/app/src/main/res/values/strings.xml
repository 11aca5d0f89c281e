<resources>
  <string name="app_name">Tour Creator</string>
</resources>
