<?xml version="1.0" encoding="utf-8"?>
<!-- Android uses only the alpha channel, so the capsule is cut out of the folder. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="76"
    android:viewportHeight="76">
    <group android:translateX="-18" android:translateY="-19">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M22,36 a8,8 0 0 1 8,-8 h13 a8,8 0 0 1 6,3 l5,5 h28 a8,8 0 0 1 8,8 v34 a8,8 0 0 1 -8,8 H30 a8,8 0 0 1 -8,-8 Z M41.58,62.33 L61.24,48.56 A8,8 0 0 1 70.42,61.67 L50.76,75.44 A8,8 0 0 1 41.58,62.33 Z M53.42,58.31 L63.25,51.43 A4.5,4.5 0 0 1 68.41,58.80 L58.58,65.69 Z" />
    </group>
</vector>
