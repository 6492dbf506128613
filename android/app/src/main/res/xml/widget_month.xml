<?xml version="1.0" encoding="utf-8"?>
<!-- An alarm refreshes the widget. The six-hour period restores that alarm if the system has dropped it. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_month_description"
    android:initialLayout="@layout/widget_placeholder"
    android:minWidth="250dp"
    android:minHeight="250dp"
    android:minResizeWidth="180dp"
    android:minResizeHeight="220dp"
    android:previewImage="@drawable/widget_month_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="4"
    android:targetCellHeight="4"
    android:updatePeriodMillis="21600000"
    android:widgetCategory="home_screen" />
