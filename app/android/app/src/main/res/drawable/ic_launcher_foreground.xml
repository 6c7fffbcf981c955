<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:rotation="-18">
        <path android:pathData="M34 43h16a5.5 5.5 0 1 0 -5.2 -7.3" android:strokeColor="#7594EB" android:strokeWidth="4"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M37 65h11a4.5 4.5 0 1 1 -4.2 6" android:strokeColor="#7594EB" android:strokeWidth="4"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M30 54h47M66 42l12 12l-12 12" android:strokeColor="#FFFFFF" android:strokeWidth="6"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
