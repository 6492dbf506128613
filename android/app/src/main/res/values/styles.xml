<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The launch screen is windowBackground, with the launcher icon on Android 12 and later. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed">false</item>
        <item name="android:statusBarColor">@color/background</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="android:windowLightNavigationBar">@bool/is_light_theme</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <item name="colorAccent">@color/accent</item>
    </style>
</resources>
