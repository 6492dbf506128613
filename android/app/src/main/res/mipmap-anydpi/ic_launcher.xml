<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7 has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="80"
    android:viewportHeight="80">
    <path
        android:fillColor="@color/ink"
        android:pathData="M22,4h36a18,18 0 0 1 18,18v36a18,18 0 0 1 -18,18h-36a18,18 0 0 1 -18,-18v-36a18,18 0 0 1 18,-18z" />
    <path
        android:fillColor="@color/coral"
        android:pathData="M22.5,18.5h23a4,4 0 0 1 4,4v2a4,4 0 0 1 -4,4h-23a4,4 0 0 1 -4,-4v-2a4,4 0 0 1 4,-4z" />
    <path
        android:fillColor="@color/blue"
        android:pathData="M23.5,31.5h33a5,5 0 0 1 5,5v7a5,5 0 0 1 -5,5h-33a5,5 0 0 1 -5,-5v-7a5,5 0 0 1 5,-5z" />
    <path
        android:fillColor="@color/sun"
        android:pathData="M22.5,51.5h14a4,4 0 0 1 4,4v2a4,4 0 0 1 -4,4h-14a4,4 0 0 1 -4,-4v-2a4,4 0 0 1 4,-4z" />
</vector>
