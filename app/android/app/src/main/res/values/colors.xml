<resources>
  <color name="ground">#ffffff</color>
  <color name="ink">#1a1a1a</color>
  <color name="action">#00ff00</color>
</resources>
