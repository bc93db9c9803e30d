<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="96dp" android:height="96dp" android:viewportWidth="64" android:viewportHeight="64">
  <path android:fillColor="#0062CC" android:pathData="M18,0 h28 a18,18 0 0 1 18,18 v28 a18,18 0 0 1 -18,18 h-28 a18,18 0 0 1 -18,-18 v-28 a18,18 0 0 1 18,-18 z"/>
  <path android:fillColor="#FFFFFF" android:fillAlpha="0.55" android:pathData="M14,40.5 a4.5,4.5 0 0 1 9,0 v5 a4.5,4.5 0 0 1 -9,0 z"/>
  <path android:fillColor="#FFFFFF" android:fillAlpha="0.8" android:pathData="M27.5,32.5 a4.5,4.5 0 0 1 9,0 v13 a4.5,4.5 0 0 1 -9,0 z"/>
  <path android:fillColor="#FFFFFF" android:pathData="M41,28.5 a4.5,4.5 0 0 1 9,0 v17 a4.5,4.5 0 0 1 -9,0 z"/>
  <path android:fillColor="#FFC107" android:pathData="M41,16 a4.5,4.5 0 0 1 9,0 a4.5,4.5 0 0 1 -9,0 z"/>
</vector>
