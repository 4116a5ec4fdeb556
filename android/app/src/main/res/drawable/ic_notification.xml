<!-- A status bar shows only a shape, and Android 8.0 crashes on an adaptive icon there. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFFFF"
        android:pathData="M3,3h8v10h-8z M13,3h8v6h-8z M13,11h8v10h-8z M3,15h8v6h-8z" />
</vector>
