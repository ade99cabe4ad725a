<resources>
    <color name="icon_background">#0F172A</color>
    <color name="primary">#065F46</color>
    <color name="window_background">#F9FAFB</color>
</resources>
