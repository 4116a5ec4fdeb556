<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Also the ground of the launch screen. -->
        <item name="android:windowBackground">@color/ground</item>
        <!-- The text cursor and selection handles. -->
        <item name="colorAccent">@color/accent</item>
        <!-- No system scrim behind the navigation buttons: the app paints there. -->
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
        <item name="enforceNavigationBarContrast">false</item>
    </style>

</resources>
