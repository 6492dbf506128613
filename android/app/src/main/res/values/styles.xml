<?xml version="1.0" encoding="utf-8"?>
<!--
    The launch screen is the launcher icon on windowBackground. The system persists the name of the style that
    it should use, so these names must not change.
-->
<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:windowBackground">@color/paper_background</item>
        <item name="android:windowDisablePreview">@bool/is_launch_screen_disabled</item>
        <item name="android:windowLightNavigationBar" tools:targetApi="27">@bool/is_light_theme</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <item name="colorAccent">@color/accent</item>
    </style>

    <style name="GraphiteLaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@color/graphite_background</item>
    </style>

    <style name="OceanLaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@color/ocean_background</item>
    </style>

    <style name="ForestLaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@color/forest_background</item>
    </style>
</resources>
