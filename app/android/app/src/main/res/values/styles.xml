<resources xmlns:tools="http://schemas.android.com/tools">
  <!-- Ink on white, whatever the system's mode. -->
  <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    <item name="android:windowBackground">@color/ground</item>
    <item name="android:windowLightStatusBar">true</item>
    <item name="colorAccent">@color/ink</item>
  </style>
  <style name="Theme.App.SplashScreen" parent="AppTheme">
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/ground</item>
  </style>
</resources>
