<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of src/shared/ui/AppLogo.tsx, whose 112 units fill the icon's visible 72dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="168"
    android:viewportHeight="168">
    <group android:translateX="28" android:translateY="28">
        <path android:pathData="M22,36 a8,8 0 0 1 8,-8 h13 a8,8 0 0 1 6,3 l5,5 h28 a8,8 0 0 1 8,8 v34 a8,8 0 0 1 -8,8 H30 a8,8 0 0 1 -8,-8 Z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:endColor="#1673D1"
                    android:endX="79"
                    android:endY="95"
                    android:startColor="#7A3FD8"
                    android:startX="22"
                    android:startY="28"
                    android:type="linear" />
            </aapt:attr>
        </path>
        <group android:pivotX="56" android:pivotY="62" android:rotation="-35">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M44,54 h24 a8,8 0 0 1 0,16 H44 a8,8 0 0 1 0,-16 Z" />
            <path android:fillColor="#9FE6CF" android:pathData="M56,54 h12 a8,8 0 0 1 0,16 H56 Z" />
        </group>
    </group>
</vector>
