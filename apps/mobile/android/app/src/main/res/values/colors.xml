<resources>
    <color name="window_background">#f4efdf</color>
    <color name="launcher_background">#f4efdf</color>
</resources>
