<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#FFFFFFFF"
    android:pathData="M2,9h2v1.2C10,10.2 16,8.5 20,3.5h2v17h-2C16,15.5 10,13.8 4,13.8V15H2z" />
</vector>
