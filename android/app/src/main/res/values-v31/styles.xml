<resources>
    <!-- From Android 12 the system draws the launch screen itself. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/table</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_die</item>
    </style>
</resources>
