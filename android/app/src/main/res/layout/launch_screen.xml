<!-- The image is 288 dp wide, like the icon of the system's splash screen, so the mascot stays in position. -->
<ImageView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:contentDescription="@string/app_name"
    android:scaleType="center"
    android:src="@drawable/launch_image" />
