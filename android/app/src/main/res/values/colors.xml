<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="paper_background">#FAF7F2</color>
    <color name="graphite_background">#F6F6F8</color>
    <color name="ocean_background">#F1F7FB</color>
    <color name="forest_background">#F4F7F1</color>

    <!-- The Paper theme, for what the system draws before the app has supplied its own colors. -->
    <bool name="is_light_theme">true</bool>
    <color name="surface">#FFFFFF</color>
    <color name="surface_muted">#F0EBE2</color>
    <color name="text">#221E1A</color>
    <color name="text_muted">#6C645A</color>
    <color name="accent">#4F46C8</color>

    <color name="ink">#221E1A</color>
    <color name="coral">#FF927D</color>
    <color name="blue">#88A8FF</color>
    <color name="sun">#F8D75F</color>
</resources>
