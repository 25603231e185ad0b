<?xml version="1.0" encoding="utf-8"?>
<!-- These values repeat src/shared/theme/colors.ts. -->
<resources>
    <color name="gradient_start">#5F2DB8</color>
    <color name="gradient_end">#0B57A4</color>
    <color name="accent">#0B57A4</color>
    <color name="surface">#FFFFFF</color>
</resources>
