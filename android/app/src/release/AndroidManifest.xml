<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Overrides both the main manifest and that of @react-native-voice/voice. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
