<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:translateX="24"
        android:translateY="24">
        <path
            android:fillAlpha="1"
            android:fillColor="@color/accent"
            android:pathData="M24,22 C17,17 17,8 24,2 c7,6 7,15 0,20 z" />
        <path
            android:fillAlpha="0.8"
            android:fillColor="@color/accent"
            android:pathData="M26,24 c5,-7 14,-7 20,0 c-6,7 -15,7 -20,0 z" />
        <path
            android:fillAlpha="0.6"
            android:fillColor="@color/accent"
            android:pathData="M24,26 c7,5 7,14 0,20 c-7,-6 -7,-15 0,-20 z" />
        <path
            android:fillAlpha="0.8"
            android:fillColor="@color/accent"
            android:pathData="M22,24 c-5,7 -14,7 -20,0 c6,-7 15,-7 20,0 z" />
    </group>
</vector>
