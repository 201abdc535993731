<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/bootsplash_background" />
  <foreground android:drawable="@drawable/ic_launcher_foreground" />
  <monochrome>
    <inset android:drawable="@drawable/ic_notification" android:inset="28%" />
  </monochrome>
</adaptive-icon>
