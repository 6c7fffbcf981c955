<resources>
    <!-- React Native needs an AppCompat theme, which does not close on a swipe by itself. -->
    <style name="WatchTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@android:color/black</item>
        <item name="android:windowSwipeToDismiss">true</item>
    </style>
</resources>
