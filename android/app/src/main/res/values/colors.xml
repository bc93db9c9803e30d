<resources>
  <color name="page">#F9F9FF</color>
  <color name="primary">#0062CC</color>
</resources>
