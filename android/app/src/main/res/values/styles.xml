<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/navy</item>
        <!-- Tints the text cursor and the selection handles. -->
        <item name="colorAccent">@color/accent</item>
        <!-- Fields draw their own border, and AppCompat's underline drawable can crash TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/navy</item>
        <item name="android:navigationBarColor">@color/navy</item>
        <!-- Android 12 and later ignore launch_screen and draw the launcher icon on this colour. -->
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/navy</item>
    </style>
</resources>
