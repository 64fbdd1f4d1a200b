<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
  <path
      android:pathData="M7,55.5V27.5a23,23 0 0 1 46,0v28zM18,55.5V33.5h24v22M26,33.5v8h8v-8"
      android:strokeColor="#FFFFFF"
      android:strokeLineJoin="round"
      android:strokeWidth="4.5" />
</vector>
