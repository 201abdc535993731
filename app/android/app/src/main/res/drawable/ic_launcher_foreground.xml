<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp" android:viewportWidth="720" android:viewportHeight="720">
  <group android:translateX="104" android:translateY="104">
    <path android:pathData="M116 170h280v206a36 36 0 0 1-36 36H152a36 36 0 0 1-36-36z" android:fillColor="#ffffff" />
    <path android:pathData="M116 180v-32a36 36 0 0 1 36-36h208a36 36 0 0 1 36 36v32z" android:fillColor="#ae1d20" />
    <path android:pathData="M188 98v42M324 98v42" android:strokeColor="#ffffff" android:strokeLineCap="round" android:strokeWidth="22" />
    <path android:pathData="M256 220v148M186 244h140M216 372h80" android:strokeColor="#0d5b54" android:strokeLineCap="round" android:strokeWidth="16" />
    <path android:pathData="M154 314l32-68 32 68M294 314l32-68 32 68" android:strokeColor="#0d5b54" android:strokeLineJoin="round" android:strokeWidth="8" />
    <path android:pathData="M148 310h76a38 30 0 0 1-76 0zM288 310h76a38 30 0 0 1-76 0z" android:fillColor="#0d5b54" />
  </group>
</vector>
