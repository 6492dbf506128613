<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/coral"
        android:pathData="M36.5,32.5h23a4,4 0 0 1 4,4v2a4,4 0 0 1 -4,4h-23a4,4 0 0 1 -4,-4v-2a4,4 0 0 1 4,-4z" />
    <path
        android:fillColor="@color/blue"
        android:pathData="M37.5,45.5h33a5,5 0 0 1 5,5v7a5,5 0 0 1 -5,5h-33a5,5 0 0 1 -5,-5v-7a5,5 0 0 1 5,-5z" />
    <path
        android:fillColor="@color/sun"
        android:pathData="M36.5,65.5h14a4,4 0 0 1 4,4v2a4,4 0 0 1 -4,4h-14a4,4 0 0 1 -4,-4v-2a4,4 0 0 1 4,-4z" />
</vector>
