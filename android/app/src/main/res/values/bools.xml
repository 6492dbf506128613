<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Before Android 12 the launch screen cannot follow the app's settings, and would be light in a dark app. -->
    <bool name="is_launch_screen_disabled">true</bool>
</resources>
