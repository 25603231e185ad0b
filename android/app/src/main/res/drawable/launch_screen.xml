<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape>
            <gradient
                android:angle="315"
                android:endColor="@color/gradient_end"
                android:startColor="@color/gradient_start" />
        </shape>
    </item>
    <item android:width="112dp" android:height="112dp" android:gravity="center">
        <shape>
            <corners android:radius="32dp" />
            <solid android:color="@color/surface" />
        </shape>
    </item>
    <item
        android:width="168dp"
        android:height="168dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
