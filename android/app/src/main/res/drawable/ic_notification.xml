<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="53"
    android:viewportHeight="53">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M9,5h23a4,4 0 0 1 4,4v2a4,4 0 0 1 -4,4h-23a4,4 0 0 1 -4,-4v-2a4,4 0 0 1 4,-4z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M10,18h33a5,5 0 0 1 5,5v7a5,5 0 0 1 -5,5h-33a5,5 0 0 1 -5,-5v-7a5,5 0 0 1 5,-5z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M9,38h14a4,4 0 0 1 4,4v2a4,4 0 0 1 -4,4h-14a4,4 0 0 1 -4,-4v-2a4,4 0 0 1 4,-4z" />
</vector>
