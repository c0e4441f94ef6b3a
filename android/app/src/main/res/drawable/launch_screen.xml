<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape>
            <gradient android:angle="270" android:startColor="#4F3076" android:centerColor="@color/plum" android:endColor="#D31958" />
        </shape>
    </item>
    <item android:width="110dp" android:height="110dp" android:gravity="center">
        <shape android:shape="oval">
            <solid android:color="@android:color/white" />
        </shape>
    </item>
    <item android:width="165dp" android:height="165dp" android:gravity="center" android:drawable="@drawable/ic_stall" />
</layer-list>
