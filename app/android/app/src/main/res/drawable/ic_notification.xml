<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="22"
    android:viewportHeight="22">
    <group android:translateX="-5" android:translateY="-5">
        <path
            android:pathData="M15.5,8.5c0.7,4.9 3.1,7.3 8,8c-4.9,0.7 -7.3,3.1 -8,8c-0.7,-4.9 -3.1,-7.3 -8,-8c4.9,-0.7 7.3,-3.1 8,-8zM23,7.5v3.6M21.2,9.3h3.6"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="1.9" />
    </group>
</vector>
