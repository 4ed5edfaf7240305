<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/table" />
    <item>
        <bitmap android:gravity="center" android:src="@drawable/launch_die" />
    </item>
</layer-list>
