<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="240" android:viewportHeight="240">
  <group android:translateX="-136" android:translateY="-176">
    <path android:pathData="M256 220v148M186 244h140M216 372h80" android:strokeColor="#ffffff" android:strokeLineCap="round" android:strokeWidth="16" />
    <path android:pathData="M154 314l32-68 32 68M294 314l32-68 32 68" android:strokeColor="#ffffff" android:strokeLineJoin="round" android:strokeWidth="8" />
    <path android:pathData="M148 310h76a38 30 0 0 1-76 0zM288 310h76a38 30 0 0 1-76 0z" android:fillColor="#ffffff" />
  </group>
</vector>
