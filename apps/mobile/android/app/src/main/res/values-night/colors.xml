<resources>
    <color name="window_background">#12100d</color>
</resources>
