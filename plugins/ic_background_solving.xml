<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M12,5 A7,7 0 0 0 12,19 A7,7 0 0 0 12,5 M12,2 V8 M12,16 V22 M2,12 H8 M16,12 H22"
    android:strokeColor="#FFFFFFFF"
    android:strokeLineCap="round"
    android:strokeWidth="2" />
</vector>
