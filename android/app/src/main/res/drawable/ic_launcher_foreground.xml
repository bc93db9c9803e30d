<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <group android:translateX="22" android:translateY="22">
    <path android:fillColor="#FFFFFF" android:fillAlpha="0.55" android:pathData="M14,40.5 a4.5,4.5 0 0 1 9,0 v5 a4.5,4.5 0 0 1 -9,0 z"/>
    <path android:fillColor="#FFFFFF" android:fillAlpha="0.8" android:pathData="M27.5,32.5 a4.5,4.5 0 0 1 9,0 v13 a4.5,4.5 0 0 1 -9,0 z"/>
    <path android:fillColor="#FFFFFF" android:pathData="M41,28.5 a4.5,4.5 0 0 1 9,0 v17 a4.5,4.5 0 0 1 -9,0 z"/>
    <path android:fillColor="#FFC107" android:pathData="M41,16 a4.5,4.5 0 0 1 9,0 a4.5,4.5 0 0 1 -9,0 z"/>
  </group>
</vector>
