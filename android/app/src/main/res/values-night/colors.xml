<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="paper_background">#161412</color>
    <color name="graphite_background">#000000</color>
    <color name="ocean_background">#0B1622</color>
    <color name="forest_background">#0F1712</color>

    <bool name="is_light_theme">false</bool>
    <color name="surface">#221F1C</color>
    <color name="surface_muted">#2E2A26</color>
    <color name="text">#F5F0E8</color>
    <color name="text_muted">#A9A095</color>
    <color name="accent">#B3ABFF</color>
</resources>
