<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="36"
    android:viewportHeight="36">
    <group android:translateX="-6" android:translateY="-6">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M22,12c1.2,8.4 5.6,12.8 14,14c-8.4,1.2 -12.8,5.6 -14,14c-1.2,-8.4 -5.6,-12.8 -14,-14c8.4,-1.2 12.8,-5.6 14,-14zM35,7c0.5,3.6 2.4,5.5 6,6c-3.6,0.5 -5.5,2.4 -6,6c-0.5,-3.6 -2.4,-5.5 -6,-6c3.6,-0.5 5.5,-2.4 6,-6z" />
    </group>
</vector>
