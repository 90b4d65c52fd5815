<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="8" android:translateY="8">
        <path
            android:pathData="M15.5,8.5c0.7,4.9 3.1,7.3 8,8c-4.9,0.7 -7.3,3.1 -8,8c-0.7,-4.9 -3.1,-7.3 -8,-8c4.9,-0.7 7.3,-3.1 8,-8zM23,7.5v3.6M21.2,9.3h3.6"
            android:strokeColor="@color/on_accent"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="1.9" />
    </group>
</vector>
