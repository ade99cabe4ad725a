<resources>
    <color name="primary">#34D399</color>
    <color name="window_background">#0F172A</color>
</resources>
