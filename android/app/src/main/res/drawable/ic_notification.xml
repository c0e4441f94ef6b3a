<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="66" android:viewportHeight="66">
    <group android:translateX="-15" android:translateY="-15">
        <path android:fillColor="#FFFFFF" android:pathData="M24.25 57h47.5a2.25 2.25 0 0 1 0 4.5h-47.5a2.25 2.25 0 0 1 0-4.5z" />
        <path android:fillColor="#FFFFFF" android:pathData="M27 42h4v18h-4zM65 42h4v18h-4z" />
        <path android:fillColor="#FFFFFF" android:pathData="M27 63h42v7a3 3 0 0 1-3 3H30a3 3 0 0 1-3-3z" />
        <path android:fillColor="#FFFFFF" android:pathData="M29.5 23h37a4 4 0 0 1 3.6 2.3L78 41H18l7.9-15.7A4 4 0 0 1 29.5 23z" />
        <path android:fillColor="#FFFFFF" android:pathData="M18 40.9h12a6 6 0 0 1-12 0zM42 40.9h12a6 6 0 0 1-12 0zM66 40.9h12a6 6 0 0 1-12 0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M35.4 23h8.4L42 41a6 6 0 0 1-12 0zM52.2 23h8.4L66 41a6 6 0 0 1-12 0z" />
    </group>
</vector>
