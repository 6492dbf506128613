<?xml version="1.0" encoding="utf-8"?>
<resources>
    <bool name="is_launch_screen_disabled">false</bool>
</resources>
