<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Color Blocks</string>

    <string name="widget_today_name">Today</string>
    <string name="widget_today_description">What is on now, and what comes next.</string>
    <string name="widget_week_name">Week</string>
    <string name="widget_week_description">Your week as seven colored bars.</string>
    <string name="widget_month_name">Month</string>
    <string name="widget_month_description">The colors of every day this month.</string>

    <string name="widget_now">Now</string>
    <string name="widget_up_next">Up next</string>
    <string name="widget_next">Next</string>
    <string name="widget_later">Later</string>
    <string name="widget_tomorrow">Tomorrow</string>
    <string name="widget_this_week">This week</string>
    <string name="widget_nothing_later">Nothing else today</string>
    <string name="widget_empty_day">Nothing planned</string>
    <string name="widget_empty_day_detail">Tap to plan your day</string>
    <string name="widget_empty_period">Nothing planned yet</string>
    <string name="widget_finished">Done for today</string>
    <string name="widget_finished_detail">%1$s planned</string>
    <string name="widget_open_app">Open the app</string>
    <string name="widget_open_app_detail">to see your plans here</string>
</resources>
